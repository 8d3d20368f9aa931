import { DepartmentField } from "@core/areas/components/DepartmentField";
import { useSubmit } from "@core/components/form/useSubmit";
import { IntroPage } from "@core/components/layout/IntroPage";
import { Card } from "@core/components/ui/Card";
import { Text } from "@core/components/ui/Text";
import { Pin } from "@core/gatherings/components/Pin";
import { useOwnProfile, useUpdateProfile } from "@core/profiles/hooks";
import { zodResolver } from "@hookform/resolvers/zod";
import { homeDepartmentSchema } from "@pleins-phares/functions/domain/schemas/profiles";
import { colors } from "@themes";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const PIN_OFFSETS_BY_TYPE = {
  car: { top: "12%", left: "12%" },
  moto: { top: "26%", right: "4%" },
  mixed: { bottom: "8%", left: "24%" },
};

function SamplePins() {
  return Object.entries(PIN_OFFSETS_BY_TYPE).map(([type, offset]) => (
    <View key={type} style={[styles.pin, offset]}>
      <Pin type={type} />
    </View>
  ));
}

export function DepartmentStep({ onDone }) {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    defaultValues: { home_dept: profile.home_dept },
    resolver: zodResolver(homeDepartmentSchema),
  });
  const { onSubmit, isSubmitting } = useSubmit(form, async (changes) => {
    if (changes.home_dept !== profile.home_dept) {
      await updateProfile(changes);
    }
    onDone();
  });

  return (
    <IntroPage
      icon="map"
      overlay={<SamplePins />}
      title={t("onboarding.department.title")}
      action={{ label: t("common.continue"), isLoading: isSubmitting, onPress: onSubmit }}
    >
      <Text color={colors.textSecondary}>{t("onboarding.department.message")}</Text>
      <Card>
        <DepartmentField control={form.control} name="home_dept" />
      </Card>
    </IntroPage>
  );
}

const styles = StyleSheet.create({
  pin: { position: "absolute" },
});
