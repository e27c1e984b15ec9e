import type {
  GoogleSignin,
  SignInResponse,
  SignInSilentlyResponse,
} from '@react-native-google-signin/google-signin'
import type { CloudAccount, CloudCredentials } from '@/services/cloudAccount'

function readCredentials(
  response: SignInResponse | SignInSilentlyResponse,
): CloudCredentials | null {
  if (response.type !== 'success') return null
  const { idToken, user } = response.data
  if (idToken === null) {
    throw new Error(
      'Google returned no ID token: GOOGLE_WEB_CLIENT_ID must name a Web client',
    )
  }
  return { accountId: user.id, token: idToken }
}

export function createGoogleAccount(
  googleSignIn: typeof GoogleSignin,
  webClientId: string | null,
): CloudAccount {
  if (webClientId !== null) googleSignIn.configure({ webClientId })

  return {
    provider: 'google',
    async getCredentials() {
      if (webClientId === null) return null
      // `signInSilently` renews an expired ID token; `getTokens` does not.
      return readCredentials(await googleSignIn.signInSilently())
    },
    async requestCredentials() {
      if (webClientId === null) return null
      await googleSignIn.hasPlayServices({ showPlayServicesUpdateDialog: true })
      // Google shows the account chooser only while no account is signed in.
      await googleSignIn.signOut()
      return readCredentials(await googleSignIn.signIn())
    },
  }
}
