import { createGoogleAccount } from './googleAccount'

const createSuccess = (idToken) => ({
  type: 'success',
  data: { idToken, user: { id: '42' } },
})

function createAccount(response, webClientId = 'client') {
  return createGoogleAccount(
    {
      configure() {},
      hasPlayServices: async () => true,
      signOut: async () => null,
      signIn: async () => response,
      signInSilently: async () => response,
    },
    webClientId,
  )
}

test('returns the ID token and the account ID', async () => {
  expect(await createAccount(createSuccess('jwt')).getCredentials()).toEqual({
    accountId: '42',
    token: 'jwt',
  })
})

test('has no credentials before the first sign-in', async () => {
  expect(
    await createAccount({ type: 'noSavedCredentialFound' }).getCredentials(),
  ).toBeNull()
})

test('has no credentials when the user closes the chooser', async () => {
  expect(
    await createAccount({ type: 'cancelled' }).requestCredentials(),
  ).toBeNull()
})

test('has no credentials in a build with no client ID', async () => {
  expect(
    await createAccount(createSuccess('jwt'), null).requestCredentials(),
  ).toBeNull()
})

test('names the variable to check when Google sends no ID token', async () => {
  await expect(
    createAccount(createSuccess(null)).getCredentials(),
  ).rejects.toThrow('GOOGLE_WEB_CLIENT_ID')
})
