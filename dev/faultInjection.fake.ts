import type { FakeServices } from './createFakeServices';

/** `error` rejects one call. `kill` stops the process in it: that call and all later ones hang. */
export type FaultKind = 'error' | 'kill';

export interface Fault {
  kind: FaultKind;
  callIndex: number;
}

export interface FaultyServices {
  services: FakeServices;
  /** The storage and file calls made since `arm`. */
  callNames: string[];
  /** Starts counting calls. Resolves when a `kill` fault happens. */
  arm(fault: Fault | null): Promise<void>;
}

const FAULTY_METHODS = {
  keyValueStore: ['getMany', 'setMany'],
  fileStore: [
    'hasFile',
    'getFileSize',
    'getFreeByteCount',
    'readBytes',
    'readText',
    'writeText',
    'copyFile',
    'moveFile',
    'deletePath',
    'createDirectory',
    'listFileNames',
    'computeSha256',
  ],
  zipArchive: ['createZip', 'listEntries', 'extractZip'],
  pdfRenderer: ['renderPdf'],
} as const;

/** The index of the destination path among the arguments of each call that a kill can truncate. */
const DESTINATION_INDEXES: Record<string, number> = { writeText: 0, copyFile: 1, createZip: 1 };

type AsyncMethods = Record<string, (...parameters: unknown[]) => Promise<unknown>>;

/** Wraps `baseServices`, which keep the data and serve the next launch without faults. */
export function injectFaults(baseServices: FakeServices): FaultyServices {
  const callNames: string[] = [];
  let armed: { fault: Fault | null; reportKill(): void } | null = null;
  let isKilled = false;

  function wrapMethod(service: AsyncMethods, name: string): AsyncMethods[string] {
    return async (...parameters) => {
      if (isKilled) return new Promise(() => undefined);
      const callIndex = armed ? callNames.push(name) - 1 : null;
      if (armed?.fault?.callIndex !== callIndex) return service[name]!(...parameters);
      if (armed.fault.kind === 'error') throw new Error(`Injected failure of ${name}.`);

      isKilled = true;
      const destination = parameters[DESTINATION_INDEXES[name] ?? -1];
      if (typeof destination === 'string') {
        baseServices.fileStore.writeBytes(destination, Uint8Array.of(0x7b));
      }
      armed.reportKill();
      return new Promise(() => undefined);
    };
  }

  const wrappedServices = Object.entries(FAULTY_METHODS).map(([serviceName, methodNames]) => {
    const service = baseServices[serviceName as keyof FakeServices] as unknown as AsyncMethods;
    const methods = methodNames.map((name) => [name, wrapMethod(service, name)]);
    return [serviceName, { ...service, ...Object.fromEntries(methods) }];
  });

  return {
    services: { ...baseServices, ...Object.fromEntries(wrappedServices) },
    callNames,
    arm: (fault) => new Promise((reportKill) => (armed = { fault, reportKill })),
  };
}
