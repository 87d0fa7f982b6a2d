import { ReadConfirmationsScreen } from '@/screens/safeMethods/ReadConfirmationsScreen';
import { SafeMethodFormScreen } from '@/screens/safeMethods/SafeMethodFormScreen';
import { SafeMethodScreen } from '@/screens/safeMethods/SafeMethodScreen';
import { SafeMethodSectionScreen } from '@/screens/safeMethods/SafeMethodSectionScreen';
import { SafeMethodsScreen } from '@/screens/safeMethods/SafeMethodsScreen';
import { UnreviewedMethodsScreen } from '@/screens/safeMethods/UnreviewedMethodsScreen';

export const SAFE_METHODS_SCREENS = {
  SafeMethods: SafeMethodsScreen,
  SafeMethodSection: SafeMethodSectionScreen,
  SafeMethod: SafeMethodScreen,
  SafeMethodForm: SafeMethodFormScreen,
  UnreviewedMethods: UnreviewedMethodsScreen,
  ReadConfirmations: ReadConfirmationsScreen,
};
