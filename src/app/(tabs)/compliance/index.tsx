import type { ReactElement } from "react";

import { Dashboard } from "@/components/compliance/dashboard";
import { LoadingScreen } from "@/components/compliance/loading-screen";
import { FrameworkList } from "@/components/frameworks/framework-list";
import { FrameworksOffer } from "@/components/frameworks/frameworks-offer";
import { TabHeader } from "@/components/navigation/tab-header";
import { useHasDashboard } from "@/hooks/compliance/use-compliance";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";

export default function ComplianceScreen(): ReactElement {
  const meQuery = useMe();
  const { isLocked } = useFeatureGate("frameworks");
  const hasDashboard = useHasDashboard();

  function renderContent(): ReactElement {
    if (!meQuery.data) return <LoadingScreen query={meQuery} />;
    if (isLocked) return <FrameworksOffer />;
    return hasDashboard ? <Dashboard /> : <FrameworkList />;
  }

  return (
    <>
      <TabHeader title="Compliance" />
      {renderContent()}
    </>
  );
}
