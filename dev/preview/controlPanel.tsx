import { type ReactElement, useRef, useState } from 'react'
import { createRoot } from 'react-dom/client'
import { useStore } from 'zustand'
import { DEVICE_SIZES } from './deviceSizes'
import { SWITCH_VALUES, switches } from './switches'

type DeviceName = keyof typeof DEVICE_SIZES

interface SelectProps {
  name: string
  value: string
  options: readonly string[]
  onChange: (value: string) => void
}

function Select({ name, value, options, onChange }: SelectProps): ReactElement {
  return (
    <label>
      {name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)}
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  )
}

/** The app in a phone-sized frame, with the simulated conditions beside it. */
function ControlPanel(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null)
  const [deviceName, setDeviceName] = useState<DeviceName>('phone')
  const currentSwitches = useStore(switches)

  function restartApp(): void {
    frame.current?.contentWindow?.location.reload()
  }

  function changeSwitch(name: string, value: string): void {
    switches.setState({ [name]: value })
    if (name === 'memory') restartApp()
  }

  function shareText(): void {
    const text = window.prompt(
      'Text, web address or song link to share into the app',
    )
    if (text)
      frame.current?.contentWindow?.preview.services.inbox.sendItems([
        { kind: 'text', text },
      ])
  }

  return (
    <>
      <iframe
        ref={frame}
        title="Earsheet"
        src={`./app.html${location.hash}`}
        {...DEVICE_SIZES[deviceName]}
      />
      <aside>
        <h1>Earsheet preview</h1>
        <Select
          name="device"
          value={deviceName}
          options={Object.keys(DEVICE_SIZES)}
          onChange={(value) => setDeviceName(value as DeviceName)}
        />
        {Object.entries(SWITCH_VALUES).map(([name, options]) => (
          <Select
            key={name}
            name={name}
            value={currentSwitches[name as keyof typeof SWITCH_VALUES]}
            options={options}
            onChange={(value) => changeSwitch(name, value)}
          />
        ))}
        <button
          onClick={() =>
            void frame.current?.contentWindow?.preview
              .addSampleLibrary()
              .then(restartApp)
          }
        >
          Add the sample library
        </button>
        <button onClick={shareText}>Share text into the app</button>
        <button onClick={restartApp}>Restart the app</button>
        <small>
          Escape is Android’s back button. The theme follows your system. A
          browser profile is one device, so keep one tab open in each.
        </small>
      </aside>
    </>
  )
}

createRoot(document.getElementById('root')!).render(<ControlPanel />)
