import { useStore } from "zustand";
import { visitOf } from "~/features/kiosk/use-visit";
import { oncePerTablet, useTablet } from "~/lib/tablet";
import { createStaffAccess, type StaffAccess, type StaffPlace } from "./staff-access";

const staffAccessOf = oncePerTablet((tablet) => {
  const access = createStaffAccess(tablet);
  access.store.subscribe(({ place }) => visitOf(tablet).setPaused(place !== undefined));
  return access;
});

export function useStaffAccess(): StaffAccess {
  return staffAccessOf(useTablet());
}

export function useStaffPlace(): StaffPlace | undefined {
  return useStore(useStaffAccess().store, ({ place }) => place);
}
