import type { ReactElement } from "react";
import { Column, Text } from "../../design-system";
import type { RequestDetail } from "../../hooks/requests/useRequestDetail";
import { useSession } from "../../hooks/useSession";
import { RequestPhotos } from "../photos/RequestPhotos";
import { Bubble } from "./Bubble";

/** The first bubble of a thread. */
export function DescriptionBubble({ request }: { request: RequestDetail }): ReactElement {
  const { role } = useSession();
  return (
    <Bubble
      isWide
      isOwn={role === "beneficiary"}
      createdAt={request.createdAt}
      writeStatus={request.creationWrite?.status}
    >
      <Column gap="sm">
        <RequestPhotos
          requestId={request.id}
          photos={request.photos}
          isEditable={request.allowedActions.includes("edit_photos")}
        />
        <Text selectable>{request.description}</Text>
      </Column>
    </Bubble>
  );
}
