import type { ReadinessCheck, ReadinessInspector } from '../../src/shared/services/anchorServices';

/** The checks of an Android phone on which battery optimisation is on until the user opens it. */
export function createSimulatedReadiness(
  logEvent: (description: string) => void,
): ReadinessInspector {
  let batteryOptimizationStatus: ReadinessCheck['status'] = 'failed';
  const openSettings = async () => logEvent('Open system settings');

  async function disableBatteryOptimization() {
    batteryOptimizationStatus = 'passed';
    await openSettings();
  }

  return {
    getChecks: async () => [
      { id: 'notifications', status: 'passed', openSettings },
      { id: 'preciseLocation', status: 'passed', openSettings },
      { id: 'doNotDisturb', status: 'passed', openSettings },
      {
        id: 'batteryOptimization',
        status: batteryOptimizationStatus,
        openSettings: disableBatteryOptimization,
      },
      { id: 'exactAlarms', status: 'unknown', openSettings },
      { id: 'headphones', status: 'unknown', openSettings },
      { id: 'charger', status: 'passed' },
    ],
  };
}
