import { router, Stack } from "expo-router";
import { useState, type ReactElement } from "react";

import { SearchBar } from "@/components/navigation/search-bar";
import { ListSkeleton } from "@/components/settings/list-skeleton";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { QueryList } from "@/components/ui/query-list";
import { SectionHeading } from "@/components/ui/section-heading";
import { useUpdateMe } from "@/hooks/account/use-account";
import { useMe } from "@/hooks/session/use-me";
import { searchTimeZones } from "@/lib/account/search-time-zones";
import { formatTimeZone, getDeviceTimeZone } from "@/lib/account/time-zones";

export default function TimeZoneScreen(): ReactElement {
  const meQuery = useMe();
  const updateMe = useUpdateMe();
  const [searchText, setSearchText] = useState("");
  const me = meQuery.data;
  const selectedName = me?.timezone;
  const deviceName = getDeviceTimeZone();

  function selectTimeZone(timezone: string): void {
    if (me && timezone !== me.timezone) updateMe.mutate({ original: me, edited: { timezone } });
    router.back();
  }

  function renderRow(name: string, subtitle: string): ReactElement {
    return (
      <ListRow
        title={formatTimeZone(name)}
        subtitle={subtitle}
        isChecked={name === selectedName}
        onPress={() => selectTimeZone(name)}
      />
    );
  }

  const suggestions = selectedName && (
    <>
      <ListSection title="Suggested">
        {selectedName !== deviceName && renderRow(selectedName, "Your current choice")}
        {renderRow(deviceName, "This phone's time zone")}
      </ListSection>
      <SectionHeading title="All time zones" />
    </>
  );

  return (
    <>
      <Stack.Screen options={{ title: "Time zone" }} />
      <SearchBar value={searchText} onChangeText={setSearchText} placeholder="City or country" />
      <QueryList
        query={meQuery}
        items={me && searchTimeZones(searchText)}
        getItemKey={(option) => option.zoneName}
        renderItem={({ zoneName, description }) => (
          <ListSection>{renderRow(zoneName, description)}</ListSection>
        )}
        header={searchText === "" && suggestions}
        skeleton={<ListSkeleton rowCount={1} />}
        emptyState={
          <EmptyState
            icon="globe"
            title="No time zone found"
            message="Try your country or a larger city nearby."
            action={{ label: "Clear search", onPress: () => setSearchText("") }}
          />
        }
      />
    </>
  );
}
