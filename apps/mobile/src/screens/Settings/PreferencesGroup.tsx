import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { LANGUAGES, type Language } from '../../domain/languages';
import { NAVIGATION_APPS } from '../../domain/navigationUrls';
import { useSettings } from '../../hooks/useServices';
import { THEME_SETTINGS } from '../../stores/settingsStore';
import { ChoiceRow } from './ChoiceRow';

// Each language is named in itself, so that it can be found from any other.
const LANGUAGE_NAMES: Record<Language, string> = {
  da: 'Dansk',
  de: 'Deutsch',
  en: 'English',
  nl: 'Nederlands',
  sv: 'Svenska',
};

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { preferences, navigationApp, changePreferences, setNavigationApp } = useSettings(
    (state) => state,
  );

  return (
    <ListGroup title={t('preferences')}>
      <ChoiceRow
        label={t('language.label')}
        icon={faGlobe}
        value={preferences.language}
        options={['system', ...LANGUAGES]}
        getOptionLabel={(option) =>
          option === 'system' ? t('language.system') : LANGUAGE_NAMES[option]
        }
        onChange={(language) => changePreferences({ language })}
      />
      <ChoiceRow
        label={t('theme.label')}
        icon={faCircleHalfStroke}
        value={preferences.theme}
        options={THEME_SETTINGS}
        getOptionLabel={(option) => t(`theme.${option}`)}
        onChange={(theme) => changePreferences({ theme })}
      />
      <ChoiceRow
        label={t('navigationApp.label')}
        icon={faDiamondTurnRight}
        value={navigationApp}
        options={[null, ...NAVIGATION_APPS]}
        getOptionLabel={(option) =>
          option === null ? t('navigationApp.ask') : t(`common:navigationApps.${option}`)
        }
        onChange={setNavigationApp}
      />
    </ListGroup>
  );
}
