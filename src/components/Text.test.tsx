import { render, screen } from '@testing-library/react-native';
import React from 'react';
import '../i18n/i18n';
import { Text } from './Text';

it('aligns to the start of the layout', () => {
  render(<Text>Hello</Text>);

  expect(screen.getByText('Hello')).toHaveStyle({ textAlign: 'left' });
});

it('takes another alignment from a class', () => {
  render(<Text className="text-center">Hello</Text>);

  expect(screen.getByText('Hello')).toHaveStyle({ textAlign: 'center' });
});

it('gives digits one width with the tabular-nums class', () => {
  render(<Text className="tabular-nums">0:11</Text>);

  expect(screen.getByText('0:11')).toHaveStyle({ fontVariant: 'tabular-nums' });
});
