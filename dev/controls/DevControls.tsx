import { ENTITLEMENT_STATES } from '@keelway/domain/entitlement';
import { type ReactElement, type ReactNode, useState, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import type { FakeBilling } from '../fakes/billing';
import type { FakeConnectivity } from '../fakes/connectivity';
import { useSimulationStore } from './tripSimulator';

const SPEED_FACTORS = [1, 10, 50];

interface DevControlsProps {
  billing: FakeBilling;
  connectivity: FakeConnectivity;
  /** The app. */
  children: ReactNode;
}

function SwitchRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

function Chip({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.chip, isSelected && styles.selectedChip]}>
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

function Panel({ billing, connectivity }: Omit<DevControlsProps, 'children'>): ReactElement {
  const { isEnabled, speedFactor, isOffRoute, isGpsLost } = useSimulationStore();
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
  const { setState } = useSimulationStore;
  return (
    <View style={styles.panel}>
      <SwitchRow label="Simulate the trip" value={isEnabled} onChange={value => setState({ isEnabled: value })} />
      <View style={styles.row}>
        <Text style={styles.label}>Speed</Text>
        {SPEED_FACTORS.map(factor => (
          <Chip
            key={factor}
            label={`${factor}×`}
            isSelected={factor === speedFactor}
            onPress={() => setState({ speedFactor: factor })}
          />
        ))}
      </View>
      <SwitchRow label="Leave the route" value={isOffRoute} onChange={value => setState({ isOffRoute: value })} />
      <SwitchRow label="Lose GPS" value={isGpsLost} onChange={value => setState({ isGpsLost: value })} />
      <SwitchRow label="Go offline" value={!isOnline} onChange={value => connectivity.setOnline(!value)} />
      <Text style={styles.text}>Set the subscription to</Text>
      <View style={styles.row}>
        {ENTITLEMENT_STATES.map(state => (
          <Chip key={state} label={state} onPress={() => billing.setState(state)} />
        ))}
      </View>
    </View>
  );
}

/** Lays a tab over the app's left edge that opens the simulation controls. It uses none of the app's UI. */
export function DevControls({ children, ...services }: DevControlsProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.root}>
      {children}
      <View style={styles.overlay}>
        {isOpen && <Panel {...services} />}
        <Pressable
          role="button"
          aria-label="Dev controls"
          aria-expanded={isOpen}
          hitSlop={12}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.tab}
        >
          <Text style={styles.tabText}>{'D\nE\nV'}</Text>
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    width: 290,
    padding: 12,
    gap: 10,
    borderTopRightRadius: 12,
    borderBottomRightRadius: 12,
    backgroundColor: '#27272A',
  },
  tab: {
    paddingVertical: 8,
    paddingHorizontal: 3,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: '#27272AB3',
  },
  tabText: { color: '#FFFFFF', fontSize: 10, fontWeight: '700', textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1, color: '#FFFFFF' },
  text: { color: '#FFFFFF' },
  chip: { padding: 10, borderRadius: 8, backgroundColor: '#52525B' },
  selectedChip: { backgroundColor: '#15803D' },
});
