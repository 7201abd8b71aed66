import { inkOn } from "@houselights/core/leagues/team-colours";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from "react-native";
import { dark } from "~/design/theme";
import { layout } from "../stage/layout";
import { Lettering } from "../stage/lettering";
import { type Box, LINE_HEIGHT } from "../stage/text-fit";
import { useCanvas } from "../stage/use-canvas";

/** Appended to a team's colour, this lets most of the dark ground through. */
const WASH_ALPHA = "26";

/** Without this, a black kit would be a hole in the card. */
const OUTLINE = { borderWidth: 2, borderColor: dark.stroke.neutralMuted };

interface ScoreProps extends Box {
  colour: string;
  score: number;
}

function Digits({ colour, score, width, height }: ScoreProps): ReactNode {
  return (
    <Lettering size={(0.99 * height) / LINE_HEIGHT} within={{ width, height }} tabular style={{ color: colour }}>
      {score}
    </Lettering>
  );
}

/** The new score springs up on a flood of the team's colour, or just appears where motion is reduced. */
function GoalFlash({ colour, score, width, height }: ScoreProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(0.4));
  useEffect(() => {
    const spring = Animated.spring(scale, { toValue: 1, friction: 5, useNativeDriver: Platform.OS !== "web" });
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      isReduced ? scale.setValue(1) : spring.start(),
    );
    return spring.stop;
  }, [scale]);
  return (
    <View style={[StyleSheet.absoluteFill, layout.centre, { backgroundColor: colour }]}>
      <Animated.View style={[layout.centre, { transform: [{ scale }] }]}>
        <Lettering
          size={Math.min(0.22 * height, 0.24 * width)}
          style={{ color: inkOn(colour), textTransform: "uppercase" }}
        >
          Goal!
        </Lettering>
        <Digits colour={inkOn(colour)} score={score} width={width} height={0.66 * height} />
      </Animated.View>
    </View>
  );
}

interface TeamSideProps extends ScoreProps {
  name: string;
  hasJustScored: boolean;
  /** The name is beside the score, not under it. */
  isBanner: boolean;
}

export function TeamSide({ name, colour, score, hasJustScored, isBanner, width, height }: TeamSideProps): ReactNode {
  const { unit } = useCanvas();
  const plate = isBanner ? { width: width / 2, height } : { width, height: 0.28 * height };
  const field = isBanner ? plate : { width, height: height - plate.height };
  const nameBox = { width: 0.9 * plate.width, height: 0.86 * plate.height };
  const inPixels = (box: Box): Box => ({ width: box.width * unit, height: box.height * unit });
  useEffect(() => {
    if (hasJustScored) AccessibilityInfo.announceForAccessibility(`Goal for ${name}, who now have ${score}.`);
  }, [hasJustScored, name, score]);
  return (
    <View style={{ flexDirection: isBanner ? "row" : "column-reverse", backgroundColor: dark.bg.layerDefault }}>
      <View style={[layout.centre, inPixels(plate), OUTLINE, { backgroundColor: colour }]}>
        <Lettering
          size={Math.min(7.5, 0.5 * plate.height)}
          within={nameBox}
          centred
          style={{ color: inkOn(colour), width: nameBox.width * unit }}
        >
          {name}
        </Lettering>
      </View>
      <View style={[layout.centre, inPixels(field), { backgroundColor: colour + WASH_ALPHA }]}>
        {hasJustScored ? (
          <GoalFlash key={score} colour={colour} score={score} {...field} />
        ) : (
          <Digits colour={dark.fg.neutral} score={score} {...field} />
        )}
      </View>
    </View>
  );
}
