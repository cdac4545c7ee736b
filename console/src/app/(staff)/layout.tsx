import '@fontsource-variable/outfit';
import '@fontsource/noto-sans-bengali/400.css';
import '@fontsource/noto-sans-bengali/600.css';
import type { ReactNode } from 'react';
import { StaffGate } from '@/shell/StaffGate';

export default function StaffLayout({ children }: { children: ReactNode }) {
  return <StaffGate>{children}</StaffGate>;
}
