export interface DeviceLock {
  /** False when the phone has no passcode or biometrics to authenticate with. */
  isEnrolled(): Promise<boolean>;
  authenticateOwner(promptMessage: string): Promise<boolean>;
  /** Hides the app's content in the system's app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
