import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const viewsDirectory = fileURLToPath(new URL('../../views', import.meta.url));

const eta = new Eta({ views: viewsDirectory, cache: true });

/** Renders views/`templateName`.eta. `<%= %>` escapes its value for HTML. */
export function renderTemplate(templateName: string, data: object): string {
  return eta.render(templateName, data);
}
