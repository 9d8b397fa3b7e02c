<resources>
    <color name="background">#0C1A1A</color>
    <color name="primary">#5CCBCA</color>
</resources>
