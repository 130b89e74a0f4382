import { escape } from 'es-toolkit';

const SCOPE_LABELS: Record<string, string> = {
  read: 'View your public routes',
  read_all: 'View your private routes',
  'activity:read_all': 'View all your activities',
};

const renderScope = (scope: string) => `
  <label>
    <input type="checkbox" name="scope" value="${escape(scope)}" checked />
    ${escape(SCOPE_LABELS[scope] ?? scope)}
  </label>`;

export const renderConsentPage = (platformName: string, scopes: string[]) => `<!doctype html>
<html lang="en">
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<link rel="icon" href="data:," />
<title>Fake ${platformName}</title>
<style>
  :root { color-scheme: light dark; font: 17px/1.4 system-ui, sans-serif; }
  form { display: grid; gap: 16px; max-width: 340px; margin: 40px auto; }
  h1, p { margin: 0; line-height: 1.25; }
  select, button { width: 100%; min-height: 48px; font: inherit; }
</style>
<form method="post">
  <p>Fake ${platformName}, for development</p>
  <h1>Allow Ridevane to read your account?</h1>
  ${scopes.map(renderScope).join('')}
  <label>
    Simulate
    <select name="failureStatus">
      <option value="">No failure</option>
      <option value="401">Rejected token (401)</option>
      <option value="429">Rate limit (429)</option>
      <option value="500">Outage (500)</option>
    </select>
  </label>
  <button name="decision" value="authorize">Authorize</button>
  <button name="decision" value="deny">Deny</button>
</form>
</html>`;
