import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import arrival from "../../assets/sounds/arrival.wav";
import success from "../../assets/sounds/success.wav";
import trouble from "../../assets/sounds/trouble.wav";
import type { Sound } from "./device/tablet-core";

const SOUNDS: Record<Sound, number> = { success, trouble, arrival };

const players = new Map<Sound, AudioPlayer>();

export async function playSound(sound: Sound): Promise<void> {
  // The dashboard decides whether a screen is silent, not a switch that its stand hides.
  if (players.size === 0) await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  const player = players.get(sound) ?? createAudioPlayer(SOUNDS[sound]);
  players.set(sound, player);
  await player.seekTo(0);
  player.play();
}
