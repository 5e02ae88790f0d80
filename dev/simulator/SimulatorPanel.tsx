import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import type { Conditions, Simulator } from './createSimulator';
import { PanelChoice } from './PanelChoice';
import { ROUTES, type Route } from './routes';

const ROUTE_OPTIONS = Object.values<Route>(ROUTES).map((value) => ({ value, label: value.label }));

interface SimulatorPanelProps {
  simulator: Simulator;
}

/** A tab at the left edge that opens the controls of the simulated boat and phone. */
export function SimulatorPanel({ simulator }: SimulatorPanelProps) {
  const isHidden = useStore(simulator, (state) => state.isPanelHidden);
  const [isOpen, setOpen] = useState(false);
  if (isHidden) return null;
  return (
    <View style={styles.overlay}>
      {isOpen && <PanelControls simulator={simulator} />}
      <Pressable
        role="button"
        aria-label="Simulator"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.tab}
      >
        <Text style={styles.tabText}>{isOpen ? '‹' : 'S\nI\nM'}</Text>
      </Pressable>
    </View>
  );
}

function PanelControls({ simulator }: SimulatorPanelProps) {
  const state = useStore(simulator);

  function renderChoice<Key extends keyof Conditions>(
    label: string,
    key: Key,
    values: readonly Conditions[Key][],
    valueLabels?: readonly string[],
  ) {
    return (
      <PanelChoice<Conditions[Key]>
        label={label}
        options={values.map((value, index) => ({
          value,
          label: valueLabels?.[index] ?? `${value}`,
        }))}
        value={state[key]}
        onChange={(value) => simulator.setState({ [key]: value })}
      />
    );
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.controls}>
      <PanelChoice
        label="Route"
        options={ROUTE_OPTIONS}
        value={state.route}
        onChange={state.selectRoute}
      />
      {renderChoice('km/h', 'speedKmh', [0, 8, 15, 25, 50])}
      {renderChoice('Accuracy m', 'accuracyM', [4, 20, 80])}
      {renderChoice('GPS', 'hasGps', [true, false], ['signal', 'lost'])}
      {renderChoice('Anchor', 'isDragging', [false, true], ['holds', 'drags'])}
      {renderChoice('Network', 'isOnline', [true, false], ['online', 'offline'])}
      {renderChoice('Permission', 'access', ['granted', 'denied', 'blocked', 'servicesOff'])}
      {renderChoice('Background', 'hasBackgroundAccess', [true, false], ['granted', 'denied'])}
      {renderChoice('Gauges', 'gaugeMode', ['normal', 'stale', 'slow', 'failing'])}
      {renderChoice('Device', 'canDial', [true, false], ['phone', 'cannot dial'])}
      <Text style={styles.events}>{state.events.slice(-3).join('\n')}</Text>
    </ScrollView>
  );
}

const PANEL_COLOR = 'rgba(16, 24, 32, 0.92)';

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '22%',
    bottom: '14%',
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: { width: 320, maxHeight: '100%', backgroundColor: PANEL_COLOR, borderRadius: 8 },
  controls: { gap: 6, padding: 10 },
  events: { color: '#9FB3C2', fontSize: 12 },
  tab: {
    width: 18,
    height: 60,
    justifyContent: 'center',
    backgroundColor: PANEL_COLOR,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
  },
  tabText: { color: '#FFFFFF', fontSize: 12, textAlign: 'center' },
});
