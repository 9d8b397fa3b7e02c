<resources>
    <color name="background">#F5F9F9</color>
    <color name="primary">#0A7576</color>
    <color name="launcher_background">#0A7576</color>
</resources>
