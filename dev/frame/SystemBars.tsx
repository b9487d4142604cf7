import type { JSX } from 'react';
import { useSwitch } from '../use-switch';
import { useScreenForeground } from './use-screen-foreground';
import './system-bars.css';

interface BarsProps {
  insetsName: string;
}

function Bars({ insetsName }: BarsProps): JSX.Element {
  const color = useScreenForeground();
  return (
    <div dir="ltr" style={{ color }} aria-hidden>
      <div className="status-bar" data-insets={insetsName}>
        <svg width="40" height="14" fill="currentColor">
          <text y="12.5">9:41</text>
        </svg>
        <svg width="54" height="13" fill="currentColor">
          <path d="M0 8h3v4H0zm5-2h3v6H5zm5-2.5h3V12h-3zM15 1h3v11h-3z" />
          <rect
            x="27"
            y="1"
            width="23"
            height="11"
            rx="3.5"
            fill="none"
            stroke="currentColor"
          />
          <rect x="29" y="3" width="16" height="7" rx="1.5" />
          <rect x="51.5" y="4.5" width="1.5" height="4" rx="0.75" />
        </svg>
      </div>
      {insetsName === 'notch' && <div className="home-indicator" />}
    </div>
  );
}

/** Draws a status bar and a home indicator; their styles also set the safe-area insets. */
export function SystemBars(): JSX.Element | null {
  const switchValue = useSwitch('insets');
  const automaticName = window.top === window ? 'none' : 'notch';
  const insetsName = switchValue === 'auto' ? automaticName : switchValue;
  return insetsName === 'none' ? null : <Bars insetsName={insetsName} />;
}
