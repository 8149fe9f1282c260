import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { TemplateDetail } from '../components/templates/TemplateDetail';
import { TemplateGallery } from '../components/templates/TemplateGallery';
import type { TemplateRoutes } from '../components/templates/templateRoutes';

const Stack = createNativeStackNavigator<TemplateRoutes>();

export function TemplatesScreen(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="TemplateGallery" component={TemplateGallery} />
      <Stack.Screen name="TemplateDetail" component={TemplateDetail} />
    </Stack.Navigator>
  );
}
