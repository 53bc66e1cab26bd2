import { useEffect, useState } from 'react';

import type { SystemInfo } from '../../shared/native/NativeDevice';
import { useServices } from '../services/useServices';

/** Reads the values once, on mount. Returns null until then, and when the read fails. */
export const useSystemInfo = (): SystemInfo | null => {
  const { overlay, tryCommand } = useServices();
  const [systemInfo, setSystemInfo] = useState<SystemInfo | null>(null);

  useEffect(() => {
    tryCommand('getSystemInfo', async () =>
      setSystemInfo(await overlay.getSystemInfo()),
    );
  }, [overlay, tryCommand]);

  return systemInfo;
};
