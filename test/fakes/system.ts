export function createFakeAppLifecycle() {
  const listeners = new Set();

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setActive: (isActive) => listeners.forEach((listener) => listener(isActive)),
  };
}

export function createFakeHaptics() {
  const haptics = {
    impactCount: 0,
    playLightImpact() {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}

export function createFakeSystemSettings() {
  const systemSettings = {
    openCount: 0,
    async openAppSettings() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}

export function createFakeWakeLock() {
  const wakeLock = {
    lockCount: 0,
    acquireLock() {
      wakeLock.lockCount += 1;
      return () => {
        wakeLock.lockCount -= 1;
      };
    },
  };
  return wakeLock;
}
