import { BatteryState, getPowerStateAsync } from 'expo-battery';
import type { BatteryMonitor } from '../../shared/services/anchorServices';

export const batteryMonitor: BatteryMonitor = {
  async getStatus() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    const isCharging = batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL;
    return {
      // An unknown level arrives as -1.
      levelPercent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      isPluggedIn: isCharging || batteryState === BatteryState.NOT_CHARGING,
      isCharging,
    };
  },
};
