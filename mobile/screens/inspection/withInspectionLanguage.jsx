import { useNavigationState } from '@react-navigation/native';
import { SheetHost } from '@/components/sheets/SheetHost';
import { TranslationProvider } from '@/contexts/TranslationProvider';
import { DEFAULT_REPORT_LANGUAGE } from '@/reports/reportContext';

/** Renders `ScreenComponent` in the `language` param of the stack's first route. */
export function withInspectionLanguage(ScreenComponent) {
  return function TranslatedScreen(screenProps) {
    const language = useNavigationState(({ routes }) => routes[0].params?.language);
    return (
      <TranslationProvider language={language ?? DEFAULT_REPORT_LANGUAGE}>
        {/* A sheet takes its context from its host, and the stack's host is above this provider. */}
        <SheetHost>
          <ScreenComponent {...screenProps} />
        </SheetHost>
      </TranslationProvider>
    );
  };
}
