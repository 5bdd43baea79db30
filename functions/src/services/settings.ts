/** The deployment's settings and secrets, by name. docs/deployment.md lists them. */
export type Settings = Readonly<Partial<Record<string, string>>>;

export function requiredSetting(settings: Settings, name: string): string {
  const value = settings[name];
  if (!value) throw new Error(`The setting ${name} is missing. See docs/deployment.md.`);
  return value;
}
