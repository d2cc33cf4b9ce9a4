import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function NotFoundRedirect(): ReactNode {
  return <Redirect href="/" />;
}
