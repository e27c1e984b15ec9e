import { concurrently } from 'concurrently'

const PREVIEW_PORT = 5173
const serverAddress = process.env.LISTEN_ADDRESS ?? '127.0.0.1:8080'

console.log(`
Earsheet
  Browser preview  http://127.0.0.1:${PREVIEW_PORT}
  Server           http://${serverAddress}
  Metro            http://127.0.0.1:8081  (then: npm run ios, or npm run android)
`)

const { result } = concurrently(
  [
    { name: 'server', command: 'go run -C server ./dev/cmd/devserver' },
    { name: 'metro', command: 'react-native start --no-interactive' },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mts --port ${PREVIEW_PORT} --strictPort`,
      env: {
        EARSHEET_SERVER_URL: `http://${serverAddress}`,
        VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
      },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: 'auto' },
)
result.catch(() => {
  process.exitCode = 1
})
