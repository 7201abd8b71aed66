import { useFonts } from "expo-font";
import bold from "pretendard/dist/public/static/Pretendard-Bold.otf";
import medium from "pretendard/dist/public/static/Pretendard-Medium.otf";
import regular from "pretendard/dist/public/static/Pretendard-Regular.otf";
import { FONTS } from "./theme";

/** True once there is nothing left to wait for. If the fonts fail, the system's own do the job. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({ [FONTS.regular]: regular, [FONTS.medium]: medium, [FONTS.bold]: bold });
  return loaded || error !== null;
}
