import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import Lock from "lucide-react-native/icons/lock";
import Tablet from "lucide-react-native/icons/tablet";
import Unplug from "lucide-react-native/icons/unplug";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Button } from "~/design/button";
import { Card, GROW, NARROW, Page } from "~/design/surfaces";
import { Text } from "~/design/text";
import { light, radius, space, TOUCH_TARGET } from "~/design/theme";
import { useConfig } from "~/lib/tablet";
import { useStaffAccess, useStaffPlace } from "./use-staff-access";

const SECTIONS = [
  { place: "approvals", label: "Approvals", icon: ConciergeBell },
  { place: "device", label: "This screen", icon: Tablet },
  { place: "unpair", label: "Unpair", icon: Unplug },
] as const;

function SideNavigation(): ReactNode {
  const access = useStaffAccess();
  const current = useStaffPlace();
  const hasRole = useConfig().role !== "unassigned";
  return (
    <View style={styles.side}>
      <Card
        title="Settings"
        buttons={<Button look="contrast" icon={Lock} label="Close" onPress={access.close} style={GROW} />}
      >
        <View role="tablist" style={styles.sections}>
          {SECTIONS.filter(({ place }) => hasRole || place !== "approvals").map(({ place, label, icon: Icon }) => (
            <Pressable
              key={place}
              role="tab"
              aria-selected={place === current}
              onPress={() => access.goTo(place)}
              style={({ pressed }) => [styles.section, (pressed || place === current) && styles.current]}
            >
              <Icon size={24} color={light.fg.neutralMuted} />
              <Text kind={place === current ? "action" : "body"} style={styles.fill}>
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </Card>
    </View>
  );
}

export function StaffFrame({ children }: { children: ReactNode }): ReactNode {
  const isLocked = (useStaffPlace() ?? "pin") === "pin";
  return (
    <Page style={[styles.page, isLocked && NARROW]}>
      {!isLocked && <SideNavigation />}
      <View style={styles.fill}>{children}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: "row" },
  fill: { flex: 1 },
  side: { width: 260 },
  sections: { gap: space.x1, marginHorizontal: -space.x2 },
  section: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.x3,
    minHeight: TOUCH_TARGET + space.x1,
    paddingHorizontal: space.x4,
    borderRadius: radius.r3,
  },
  current: { backgroundColor: light.bg.neutralWeak },
});
