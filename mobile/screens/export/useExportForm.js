import { getExportRangeError, getInspectionPeriod } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePdfSharing } from '@/components/reports/usePdfSharing';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useForm } from '@/hooks/useForm';
import { AUDIT_PACK_SECTIONS, buildAuditPack } from '@/reports/auditPack';
import { DEFAULT_REPORT_LANGUAGE } from '@/reports/reportContext';

/** Returns the `form`, and while it submits, `progress`: the props of a `ProgressMeter`. */
export function useExportForm() {
  const { t } = useTranslation();
  const { recordStore } = useKitchenServices();
  const { getReportSource, shareReport } = usePdfSharing();
  const businessDate = useBusinessDate();
  const [progress, setProgress] = useState(null);

  const form = useForm({
    initialValues: {
      period: getInspectionPeriod(businessDate),
      sectionKeys: AUDIT_PACK_SECTIONS,
      language: DEFAULT_REPORT_LANGUAGE,
    },
    confirmsDiscard: false,
    getErrors({ period, sectionKeys }) {
      const error = getExportRangeError(period);
      return {
        period: error && t(`reports.export.errors.${error.code}`, { max: error.count }),
        sectionKeys: sectionKeys.length === 0 && t('reports.export.errors.noSections'),
      };
    },
    async onSubmit({ period, sectionKeys, language }) {
      function updateProgress(finishedCount) {
        const stage = finishedCount < sectionKeys.length ? 'collecting' : 'rendering';
        // Rendering the PDF is one more step after the sections.
        setProgress({
          value: finishedCount,
          total: sectionKeys.length + 1,
          label: t(`reports.export.${stage}`),
        });
      }

      updateProgress(0);
      await recordStore.loadPeriod(period);
      const options = { ...period, sectionKeys, onProgress: updateProgress };
      await shareReport(
        await buildAuditPack(getReportSource(language), options),
        t('reports.title'),
      );
    },
  });

  return { form, progress: form.isSubmitting ? progress : null };
}
