import { useLocalSearchParams } from "expo-router";

import { PieceScreen } from "@/components/pieces/PieceScreen";

export default function PieceRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PieceScreen pieceId={id} />;
}
