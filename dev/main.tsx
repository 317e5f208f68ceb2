import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { applyFontScale } from './preview/applyFontScale';
import { createPreviewServices } from './preview/createPreviewServices';
import { applyOutcomeParameters } from './scenario/applyOutcomeParameters';
import { loadScenario } from './scenario/loadScenario';

const parameters = new URLSearchParams(location.search);
const scenarioName = parameters.get('scenario');
const services = await createPreviewServices({
  isPersistent: scenarioName === null && !parameters.has('storage'),
  currentDate: parameters.get('currentDate'),
});
if (scenarioName !== null) await loadScenario(services, scenarioName, parameters);
applyOutcomeParameters(services, parameters);
if (parameters.has('fontScale')) applyFontScale(Number(parameters.get('fontScale')));

// Lets browser tests change a fake while the app runs, and time the launch without the setup.
Object.assign(window, { lanyardServices: services });
// The benchmark exposes `gc`, so that the scenario's garbage is not collected during the launch.
(window as { gc?(): void }).gc?.();
performance.mark('appStart');
createRoot(document.getElementById('root')!).render(<App services={services} />);
