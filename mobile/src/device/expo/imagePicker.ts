import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";
import type { ImagePicker } from "../photos";

/** At quality 1 the picker copies the file without decoding it, so the photo is compressed only once. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

function getUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

export const expoImagePicker: ImagePicker = {
  async pickImages(source, maxCount) {
    if (source === "camera") return getUris(await launchCameraAsync(PICKER_OPTIONS));
    return getUris(
      await launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
    );
  },
  async takePendingImages() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? getUris(result) : [];
  },
};
