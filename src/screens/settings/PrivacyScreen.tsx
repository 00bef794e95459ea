import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { FormLayout } from '../../components/common/FormLayout';
import { DescriptionRow } from '../../components/settings/DescriptionRow';
import { SettingsSection } from '../../components/settings/SettingsSection';

// Keep these statements in agreement with docs/security.md.
export function PrivacyScreen(): ReactElement {
  return (
    <FormLayout title="Privacy">
      <AppText>
        Sunweeks is for parents and guardians. We keep only what your plan needs, and no other
        family can see it.
      </AppText>
      <SettingsSection title="What we store">
        <DescriptionRow
          icon="account-outline"
          title="You"
          description="Your email address, how you sign in, your ZIP code and your summer dates."
        />
        <DescriptionRow
          icon="account-group-outline"
          title="Your children"
          description="A first name and a birth year. Searches send ages, never names."
        />
        <DescriptionRow
          icon="calendar-month-outline"
          title="Your plan and messages"
          description="The camps you save and assign, and any feedback you send us."
        />
      </SettingsSection>
      <SettingsSection title="What we never collect">
        <DescriptionRow
          icon="camera-off-outline"
          title="Photos or health information"
          description="No pictures of your children, and no medical or allergy details."
        />
        <DescriptionRow
          icon="map-marker-off-outline"
          title="Your phone's location"
          description="Distances come from your ZIP code."
        />
      </SettingsSection>
      <SettingsSection title="Who else is involved">
        <DescriptionRow
          icon="cloud-outline"
          title="Google Firebase"
          description="Runs sign-in and search, and stores your account for us."
        />
        <DescriptionRow
          icon="map-outline"
          title="Mapbox"
          description="Supplies the map tiles. When a map is on screen, Mapbox sees your IP address and the area shown."
        />
        <DescriptionRow
          icon="open-in-new"
          title="Camp operators"
          description="Register opens the camp's own website. We send it nothing about your family."
        />
      </SettingsSection>
      <SettingsSection title="Removing your information">
        <DescriptionRow
          icon="logout"
          title="From this phone"
          description="Your phone keeps a copy so that your plan opens offline. Signing out erases it."
        />
        <DescriptionRow
          icon="trash-can-outline"
          title="From Sunweeks"
          description="Delete account, in Settings, permanently erases everything we store about your family."
        />
      </SettingsSection>
    </FormLayout>
  );
}
