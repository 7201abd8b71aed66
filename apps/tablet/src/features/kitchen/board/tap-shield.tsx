import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useBoard } from "../use-kitchen";

const DOUBLE_TAP_TIME = 500;

/** Covers the board for a moment after cards move, so that a tap meant for one never lands on the next. */
export function TapShield(): ReactNode {
  const moves = useBoard((board) => board.moves);
  const [settledMoves, setSettledMoves] = useState(moves);
  useEffect(() => {
    const timer = setTimeout(() => setSettledMoves(moves), DOUBLE_TAP_TIME);
    return (): void => clearTimeout(timer);
  }, [moves]);
  // Without `collapsable`, React Native would leave out a view that draws nothing.
  return moves !== settledMoves && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
