import { localDay, millisecondsToMidnight } from '@rateleaf/core/days.js';
import { regionalDefaults } from '@rateleaf/core/shopForm.js';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOnForeground } from '../hooks/useOnForeground.js';
import { useServices } from '../hooks/useServices.js';
import { TodayContext, WordingContext } from '../hooks/useWording.js';
import { createWording } from '../locales/createWording.js';
import { switchLanguage } from '../locales/switchLanguage.js';
import { selectShop } from '../store/catalogueSlice.js';

function useCalendarDay(now) {
  const [checkedAt, setCheckedAt] = useState(now);
  // Timers stand still while the app is in the background.
  useOnForeground(() => setCheckedAt(now()));
  useEffect(() => {
    const timer = setTimeout(() => setCheckedAt(now()), millisecondsToMidnight(checkedAt));
    return () => clearTimeout(timer);
  }, [checkedAt, now]);
  return localDay(checkedAt);
}

/** Provides `useWording` and `useToday`, and keeps the interface in the shop's language. */
export function ShopWording({ children }) {
  const { region, now } = useServices();
  const { t, i18n } = useTranslation();
  const shop = useSelector(selectShop);
  const { currency, dateFormat, language: shopLanguage } = shop ?? regionalDefaults(region);
  const { language } = i18n;
  const wording = useMemo(
    () => createWording({ t, language, currency, dateFormat }),
    [t, language, currency, dateFormat],
  );

  useEffect(() => {
    if (shopLanguage) switchLanguage(i18n, shopLanguage);
  }, [i18n, shopLanguage]);

  return (
    <WordingContext value={wording}>
      <TodayContext value={useCalendarDay(now)}>{children}</TodayContext>
    </WordingContext>
  );
}
