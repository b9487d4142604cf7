import { clear } from 'idb-keyval';
import { useRef, type JSX } from 'react';
import { SWITCHES, type SwitchName } from '../switches';
import { SwitchControl } from './SwitchControl';
import './frame-page.css';

const SWITCH_NAMES = Object.keys(SWITCHES) as SwitchName[];
const GROUPS = [...new Set(SWITCH_NAMES.map(name => SWITCHES[name].group))];

/** The wide-window page: the app in a phone-sized iframe, beside the switches. */
export function Page(): JSX.Element {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  function restartApp(): void {
    iframeRef.current!.contentWindow!.location.reload();
  }

  async function reinstallApp(): Promise<void> {
    localStorage.clear();
    await clear();
    restartApp();
  }

  return (
    <main className="frame-page">
      <div className="phone">
        <iframe ref={iframeRef} title="Lipcue" src="/" />
      </div>
      <aside>
        <header>
          <img src="/logo.svg" alt="" width={44} height={44} />
          <div>
            <h1>Lipcue preview</h1>
            <p>Each switch is also a query parameter.</p>
          </div>
        </header>
        {GROUPS.map(group => (
          <section key={group}>
            <h2>{group}</h2>
            <div className="switch-list">
              {SWITCH_NAMES.filter(name => SWITCHES[name].group === group).map(
                name => (
                  <SwitchControl
                    key={name}
                    name={name}
                    onRestartRequired={restartApp}
                  />
                ),
              )}
            </div>
          </section>
        ))}
        <footer>
          <button onClick={restartApp}>Restart app</button>
          <button onClick={reinstallApp}>Erase app data</button>
        </footer>
      </aside>
    </main>
  );
}
