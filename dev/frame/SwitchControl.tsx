import type { JSX } from 'react';
import {
  setSwitch,
  SWITCHES,
  TOGGLE_VALUES,
  type SwitchDefinition,
  type SwitchName,
} from '../switches';
import { useSwitch } from '../use-switch';

interface SwitchControlProps {
  name: SwitchName;
  onRestartRequired(): void;
}

export function SwitchControl({
  name,
  onRestartRequired,
}: SwitchControlProps): JSX.Element {
  const { label, values, requiresRestart }: SwitchDefinition = SWITCHES[name];
  const value = useSwitch(name);

  function changeValue(newValue: string): void {
    setSwitch(name, newValue);
    if (requiresRestart) {
      onRestartRequired();
    }
  }

  return (
    <label>
      {label}
      {values === TOGGLE_VALUES ? (
        <input
          type="checkbox"
          role="switch"
          checked={value === '1'}
          onChange={event => changeValue(event.target.checked ? '1' : '0')}
        />
      ) : (
        <select
          value={value}
          onChange={event => changeValue(event.target.value)}
        >
          {values.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
      )}
    </label>
  );
}
