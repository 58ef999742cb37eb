import { SERVER_URL } from '../../dev/server-address';

/** Builds the bundle before the first test, whose timeout would otherwise include the build. */
export default async function warmBundles(): Promise<void> {
  const html = await (await fetch(SERVER_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${SERVER_URL} has no script element`);
  const response = await fetch(new URL(bundlePath, SERVER_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}
