<resources>
    <string name="app_name">Semblante</string>
</resources>
