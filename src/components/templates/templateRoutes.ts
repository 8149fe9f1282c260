import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TemplateId } from '../../world/templates/templates';

export type TemplateRoutes = {
  TemplateGallery: undefined;
  TemplateDetail: { templateId: TemplateId };
};

export type TemplateScreenProps<Route extends keyof TemplateRoutes> = NativeStackScreenProps<
  TemplateRoutes,
  Route
>;
