import { render, screen } from '@testing-library/react-native';
import React from 'react';
import { i18n } from '../i18n/i18n';
import { Overline } from './Overline';

it('keeps the dot of a Turkish i in uppercase', async () => {
  await i18n.changeLanguage('tr');

  await render(<Overline label="Günün sesi" />);

  expect(screen.getByText('GÜNÜN SESİ')).toBeOnTheScreen();
});
