import { ApiError } from "../../http/errors.ts";

/** The same for a missing photo and for somebody else's. */
export function createPhotoNotFoundError(): ApiError {
  return new ApiError("not_found", "No photo with this id is available to the caller.");
}
