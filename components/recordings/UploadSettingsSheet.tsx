import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useCellularVideo } from "@/hooks/recordings/useUploads";

export function UploadSettingsSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { isAllowed, setIsAllowed } = useCellularVideo();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Uploads">
      <SwitchRow
        title="Upload video on mobile data"
        subtitle="A minute of video is about 15 MB. Audio uploads on any connection."
        value={isAllowed}
        onChange={setIsAllowed}
      />
    </Sheet>
  );
}
