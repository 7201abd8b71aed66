export const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2 };

export async function getPowerStateAsync(): Promise<object> {
  return { batteryLevel: 0.64, batteryState: BatteryState.UNPLUGGED };
}
