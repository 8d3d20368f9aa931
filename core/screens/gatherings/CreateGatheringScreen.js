import { NewGatheringForm } from "@core/gatherings/components/form/NewGatheringForm";

export default function CreateGatheringScreen() {
  return <NewGatheringForm />;
}
