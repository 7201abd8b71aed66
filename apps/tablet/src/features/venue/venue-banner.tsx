import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "~/design/text";
import { space } from "~/design/theme";
import { useShape } from "~/design/use-shape";
import { useConfig, useTablet } from "~/lib/tablet";
import mark from "../../../assets/images/mark.png";

const WIDEST_LOGO = 5;

/** The venue's logo, or the product's mark until it has one. */
export function VenueLogo({ height }: { height: number }): ReactNode {
  const { serverUrl } = useTablet().platform;
  const { logoPath, venueName } = useConfig();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <Image
      source={logoPath ? new URL(logoPath, serverUrl).href : mark}
      accessibilityLabel={`${venueName} logo`}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(Math.min(source.width / source.height, WIDEST_LOGO))}
      style={{ height, aspectRatio }}
    />
  );
}

function Banner({ name, logo }: { name: string; logo: (height: number) => ReactNode }): ReactNode {
  const { isShort, isCramped } = useShape();
  if (isCramped) return null;
  return (
    <View style={styles.banner}>
      {logo(isShort ? 40 : 56)}
      <Text kind={isShort ? "heading" : "title"} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

export function VenueBanner(): ReactNode {
  return <Banner name={useConfig().venueName} logo={(height) => <VenueLogo height={height} />} />;
}

export function ProductBanner(): ReactNode {
  return (
    <Banner
      name="Houselights"
      logo={(height) => <Image source={mark} accessibilityLabel="Houselights logo" style={{ height, width: height }} />}
    />
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.x4 },
  name: { flexShrink: 1 },
});
