import { Banner } from "@/components/ui/Banner";
import { Section } from "@/components/ui/Section";
import { useCurrentPieces } from "@/hooks/musician/useMusician";

import { PieceLine } from "./PieceLine";

export function CurrentPiecesSection({ uid }: { uid: string }) {
  const { data: pieces = [], isLoadingError, refetch } = useCurrentPieces(uid);
  if (pieces.length === 0 && !isLoadingError) return null;

  return (
    <Section title="Working on">
      {isLoadingError && (
        <Banner
          message="Couldn’t load their pieces."
          action={{ label: "Try again", onPress: () => void refetch() }}
        />
      )}
      {pieces.map((piece, index) => (
        <PieceLine key={index} piece={piece} />
      ))}
    </Section>
  );
}
