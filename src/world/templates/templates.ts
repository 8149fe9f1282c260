import { DESIGNED_TEMPLATES } from './designedTemplates';
import { GENERATED_TEMPLATES } from './generatedTemplates';
import { REAL_MAP_TEMPLATES } from './realMapTemplates';
import type { Template } from './template';

export const TEMPLATE_GROUPS = [
  { title: 'Classic worlds', templates: GENERATED_TEMPLATES },
  { title: 'Battlegrounds', templates: DESIGNED_TEMPLATES },
  { title: 'Real places', templates: REAL_MAP_TEMPLATES },
] as const;

type ListedTemplate = (typeof TEMPLATE_GROUPS)[number]['templates'][number];
export type TemplateId = ListedTemplate['id'];

export const TEMPLATES = TEMPLATE_GROUPS.flatMap<ListedTemplate>(({ templates }) => templates);

export function getTemplate(templateId: TemplateId): Template {
  return TEMPLATES.filter(({ id }) => id === templateId)[0];
}
