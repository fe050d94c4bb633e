/** 'unavailable' means that the device cannot verify anyone, as when it has no passcode. */
export type AuthenticationResult = 'verified' | 'rejected' | 'unavailable';

export interface DeviceAuthentication {
  /** Shows the system's biometric or passcode prompt. Never rejects. */
  authenticateOwner: () => Promise<AuthenticationResult>;
  /** Keeps the app's window out of Android's task switcher and screenshots. */
  setWindowSecure: (isSecure: boolean) => void;
}
