/** Holds the `PhoneState`, beside the app's own keys. */
export const PHONE_STATE_KEY = 'simulator.phone';
