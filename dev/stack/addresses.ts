/** The `demo-` prefix keeps the Firebase tools from reaching any real project. */
export const PROJECT_ID = 'demo-leasemoor';

const SERVERS = [
  'app',
  'desk',
  'smtp',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'firestoreSocket',
  'eventarc',
  'tasks',
] as const;
export type Ports = Record<(typeof SERVERS)[number], number>;

/** Ports follow one another, so the app finds everything from its own address. */
export const portsFrom = (first: number) =>
  Object.fromEntries(SERVERS.map((server, offset) => [server, first + offset])) as Ports;

export const addressesOf = (host: string, ports: Ports, projectId = PROJECT_ID) => ({
  host,
  ports,
  projectId,
  appUrl: `http://${host}:${ports.app}`,
  deskUrl: `http://${host}:${ports.desk}`,
  functionsUrl: `http://${host}:${ports.functions}/${projectId}/us-central1`,
});
