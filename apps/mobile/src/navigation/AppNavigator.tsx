import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useContext, useMemo } from 'react';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { CoachScreen } from '@/screens/coach/CoachScreen';
import { CompareScreen } from '@/screens/compare/CompareScreen';
import { DataScreen } from '@/screens/data/DataScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MemoScreen } from '@/screens/memo/MemoScreen';
import { NotesScreen } from '@/screens/notes/NotesScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { PdfScreen } from '@/screens/pdf/PdfScreen';
import { ToughQuestionsScreen } from '@/screens/questions/ToughQuestionsScreen';
import { ReviewScreen } from '@/screens/review/ReviewScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TemplateEditorScreen } from '@/screens/templateEditor/TemplateEditorScreen';
import { TemplatesScreen } from '@/screens/templates/TemplatesScreen';
import { type ColorScheme, ColorSchemeContext, FONT, PALETTES } from '@/theme';
import { navigationRef } from './navigationRef';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  // The long-press back menu bypasses the question about unsaved edits.
  headerBackButtonMenuEnabled: false,
};

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { page, text, hairline, hues } = PALETTES[colorScheme];
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: hues.blue.text,
      background: page,
      card: page,
      text,
      border: hairline,
      notification: hues.red.text,
    },
  };
}

export function AppNavigator() {
  const colorScheme = useContext(ColorSchemeContext);
  const theme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme]);
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        screenOptions={{
          ...SCREEN_OPTIONS,
          headerTintColor: theme.colors.primary,
          headerTitleStyle: {
            fontFamily: FONT.semibold,
            fontWeight: 'normal',
            fontSize: 17,
            color: theme.colors.text,
          },
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} options={{ title: 'Preread' }} />
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="Coach" component={CoachScreen} />
        <Stack.Screen name="Memo" component={MemoScreen} />
        <Stack.Screen
          name="Compare"
          component={CompareScreen}
          options={{ title: 'Compare versions' }}
        />
        <Stack.Screen name="Pdf" component={PdfScreen} options={{ title: 'Export PDF' }} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen
          name="ToughQuestions"
          component={ToughQuestionsScreen}
          options={{ title: 'Tough questions' }}
        />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen
          name="TemplateEditor"
          component={TemplateEditorScreen}
          options={{ title: 'Template' }}
        />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={{ title: 'Upgrade' }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="Data"
          component={DataScreen}
          options={{ title: 'Back up and restore' }}
        />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
