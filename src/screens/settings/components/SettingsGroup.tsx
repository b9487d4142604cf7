import React from 'react';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';

interface SettingsGroupProps {
  title: string;
  children: React.ReactNode;
}

export function SettingsGroup({
  title,
  children,
}: SettingsGroupProps): React.JSX.Element {
  return (
    <>
      <SectionLabel label={title} className="px-1" />
      <Card>{children}</Card>
    </>
  );
}
