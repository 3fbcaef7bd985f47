import { observer } from 'mobx-react-lite';
import { PathPicker } from './PathPicker';
import type { StandInPhone } from './standInPhone';

const CONDITIONS = [
  ['isAirplaneMode', 'Airplane'],
  ['isUnplugged', 'Unplug'],
  ['isSlow', 'Slow'],
] as const;

/** Does to the stand-in what life does to a phone. */
export const DevBar = observer(function DevBar({ phone }: { phone: StandInPhone }) {
  return (
    <>
      <nav className="dev bar" lang="en" dir="ltr" aria-label="Stand-in phone">
        {CONDITIONS.map(([name, label]) => (
          <button key={name} aria-pressed={phone.conditions[name]} onClick={() => void phone.toggle(name)}>
            {label}
          </button>
        ))}
        <button aria-pressed={phone.isInBackground} onClick={() => phone.toggleBackground()}>
          Background
        </button>
        <button aria-pressed={phone.usesSampleLibrary} onClick={() => phone.toggleSampleLibrary()}>
          Sample library
        </button>
        <select
          aria-label="Copy a sample link"
          value=""
          onChange={({ target }) => void navigator.clipboard.writeText(target.value)}
        >
          <option value="">Copy link…</option>
          {Object.entries(phone.setup.links).map(([label, url]) => (
            <option key={url} value={url}>
              {label}
            </option>
          ))}
        </select>
      </nav>
      {phone.picking && <PathPicker phone={phone} request={phone.picking} />}
    </>
  );
});
