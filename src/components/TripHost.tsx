import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../hooks/useFormat';
import { useLocationPermission } from '../hooks/useLocationPermission';
import { useServices } from '../services/ServicesContext';
import { runTrip } from '../services/trip/runTrip';
import { resumeStoredTrip } from '../services/trip/tripStorage';
import { endTrip, useTripStore } from '../stores/tripStore';
import { showToast } from './ToastHost';

/** Resumes an interrupted trip and runs the current one. It never reads the entitlement, which cannot end a trip. */
export function TripHost(): null {
  const { t } = useTranslation();
  const services = useServices();
  const format = useFormat();
  const isUnderway = useTripStore(({ trip }) => trip !== null && !trip.guidance.hasArrived);
  const isGranted = useLocationPermission().permission === 'granted';

  useEffect(() => {
    resumeStoredTrip(services.files, services.clock.getTimeMs()).catch(() =>
      showToast({ tone: 'warning', title: t('live.resumeFailed'), message: t('live.resumeFailedMessage') }),
    );
    // The stored trip stays, for when Android recreates the activity.
    return endTrip;
  }, [services, t]);

  useEffect(
    () => (isUnderway && isGranted ? runTrip({ services, t, format }) : undefined),
    [isUnderway, isGranted, services, t, format],
  );

  return null;
}
